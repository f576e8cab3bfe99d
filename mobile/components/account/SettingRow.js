/** A row that names a setting or a way onward. With `onPress` it is a button with a chevron. */
import { RecordCard } from '../Card';
import { Icon } from '../Icon';

export function SettingRow({ icon, title, detail, fill = 'blue', onPress }) {
  return (
    <RecordCard
      title={title}
      detail={detail}
      fill={fill}
      {...(onPress && { onPress, label: detail ? `${title}: ${detail}` : title })}
      leading={<Icon name={icon} />}
      figure={onPress && <Icon name="chevron-forward" tone="secondary" />}
    />
  );
}
