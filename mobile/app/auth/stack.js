/** The pages of someone who is not signed in. */
import { EmailCodePage } from './EmailCodePage';
import { SignInPage } from './SignInPage';
import { SignUpPage } from './SignUpPage';
import { WelcomePage } from './WelcomePage';

export const authPages = [
  { name: 'Welcome', path: '', getComponent: () => WelcomePage },
  { name: 'SignIn', path: 'sign-in', getComponent: () => SignInPage },
  { name: 'SignUp', path: 'sign-up', getComponent: () => SignUpPage },
  { name: 'EmailCode', path: 'email-code', getComponent: () => EmailCodePage },
];

/** Someone whom the server has signed out has an account, so their first page is the one that signs in. */
export const pagesAfterEndedSignIn = authPages
  .filter(({ name }) => name !== 'Welcome')
  .map((page) => (page.name === 'SignIn' ? { ...page, path: '' } : page));
