import { DeleteAccountScreen } from '@/screens/profile/delete-account-screen';
import { MyDataScreen } from '@/screens/profile/my-data-screen';
import { NotificationSettingsScreen } from '@/screens/profile/notification-settings-screen';
import { OrganisationSettingsScreen } from '@/screens/profile/organisation-settings-screen';
import { PasskeysScreen } from '@/screens/profile/passkeys-screen';
import { PrivacyScreen } from '@/screens/profile/privacy-screen';
import { SignedInDevicesScreen } from '@/screens/profile/signed-in-devices-screen';

export const profileScreens = {
  DeleteAccount: DeleteAccountScreen,
  MyData: MyDataScreen,
  NotificationSettings: NotificationSettingsScreen,
  OrganisationSettings: OrganisationSettingsScreen,
  Passkeys: PasskeysScreen,
  Privacy: PrivacyScreen,
  SignedInDevices: SignedInDevicesScreen,
};
