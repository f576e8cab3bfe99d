export const onboardingPages = [{ name: 'Start', path: 'start', component: () => null }];
