/** What follows a way in: a new member opens on Projects, and a code sign-in is offered a password. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLinkOpenedByMember } from '@/hooks/account/linkedInvite';
import { takeJustJoined } from '@/hooks/account/onboarding';
import { PasswordOffer } from '../../account/ProfileSheets';

export function Arrival() {
  const navigation = useNavigation();
  useLinkOpenedByMember();

  useEffect(() => {
    const openProjects = () => takeJustJoined() && navigation.navigate('Tabs', { screen: 'Projects' });
    if (navigation.isReady()) openProjects();
    return navigation.addListener('ready', openProjects);
  }, [navigation]);

  return <PasswordOffer />;
}
