/** The company's members and open invites. Managers read it; the owner invites, changes roles and removes. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITABLE_ROLES } from '#rules';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Columns } from '@/components/Layout';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { ReadState, StaleNotice } from '@/components/States';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { pastelAt } from '@/constants/palette';
import { useSession } from '@/context/session';
import { useMembers, useOpenInvites } from '@/hooks/team/reads';
import { InviteCard } from './InviteCard';
import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';

export function TeamPage({ navigation, route }) {
  const { t } = useTranslation();
  const { can, company } = useSession();
  const members = useMembers();
  const invites = useOpenInvites();
  const [opened, setOpened] = useState(null);
  const isOwner = can('manageTeam');
  const setInviting = (inviting) => navigation.setParams({ inviting });

  function renderMember(member, index) {
    const canChange = isOwner && INVITABLE_ROLES.includes(member.role);
    return (
      <MemberCard
        key={member.id}
        member={member}
        fill={pastelAt(index)}
        figure={canChange && <Icon name="chevron-forward" tone="secondary" />}
        onPress={canChange ? () => setOpened(member) : undefined}
      >
        <Tag label={t(`roles.${member.role}`)} />
      </MemberCard>
    );
  }

  const renderInvites = (open) =>
    open.length > 0 ? (
      open.map((invite) => <InviteCard key={invite.id} invite={invite} />)
    ) : (
      <Text tone="secondary">{isOwner ? t('team.noInvites') : t('team.ownerInvites')}</Text>
    );

  return (
    <Screen title={t('tabs.team')} subtitle={company.name} onBack={navigation.goBack}>
      <Page onRefresh={() => Promise.all([members.refetch(), invites.refetch()])}>
        <StaleNotice read={members} />
        <Columns gap="xl">
          <Section title={t('team.openInvites')}>
            <ReadState read={invites}>{renderInvites}</ReadState>
            {isOwner && (
              <Button icon="person-add" label={t('team.invite')} onPress={() => setInviting(true)} />
            )}
          </Section>
          <Section title={t('team.members')}>
            <ReadState read={members}>{(all) => all.map(renderMember)}</ReadState>
          </Section>
        </Columns>
      </Page>
      {isOwner && route.params?.inviting && <InviteSheet onClose={() => setInviting(undefined)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
