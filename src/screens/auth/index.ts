import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

export const signInScreens = { SignIn: SignInScreen };

export const onboardingScreens = { Welcome: WelcomeScreen };
