import { CreateOrganisationScreen } from '@/screens/auth/create-organisation-screen';
import { SignInCodeScreen } from '@/screens/auth/sign-in-code-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';

export const signInScreens = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };

export const onboardingScreens = {
  Welcome: WelcomeScreen,
  CreateOrganisation: CreateOrganisationScreen,
};
