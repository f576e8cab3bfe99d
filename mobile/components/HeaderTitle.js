/** The title of a page or a sheet over its subtitle, filling the room between the header's buttons. */
import { Stack } from './Layout';
import { Text } from './Text';

export function HeaderTitle({ title, subtitle, ...titleProps }) {
  return (
    <Stack gap="none" grow>
      {Boolean(title) && <Text {...titleProps}>{title}</Text>}
      {Boolean(subtitle) && (
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
