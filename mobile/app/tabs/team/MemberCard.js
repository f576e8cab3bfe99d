/** A member's name over their email address. */
import { RecordCard } from '@/components/Card';
import { Icon } from '@/components/Icon';

export const MemberCard = ({ member, ...props }) => (
  <RecordCard
    leading={<Icon name="person-circle" size="large" tone="forest" />}
    title={member.displayName}
    detail={member.email}
    {...props}
  />
);
