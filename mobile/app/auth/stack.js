/** The pages of someone who is not signed in. */
import { EmailCodePage } from './EmailCodePage';
import { SignInPage } from './SignInPage';
import { SignUpPage } from './SignUpPage';
import { WelcomePage } from './WelcomePage';

export const authPages = [
  { name: 'Welcome', path: '', component: WelcomePage },
  { name: 'SignIn', path: 'sign-in', component: SignInPage },
  { name: 'SignUp', path: 'sign-up', component: SignUpPage },
  { name: 'EmailCode', path: 'email-code', component: EmailCodePage },
];
