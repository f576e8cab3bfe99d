export const authPages = [{ name: 'Welcome', path: '', component: () => null }];
