/** The white, outlined card that holds one of the dashboard's answers under its heading. */
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

/** The day that a card stands at, for when the page around it shows a period. */
export const AsOf = ({ text }) =>
  Boolean(text) && (
    <Text variant="tag" tone="secondary">
      {text}
    </Text>
  );

export function Panel({ title, hint, asOf, action, children, ...props }) {
  return (
    <Card fill="white" role="group" aria-label={title} {...props}>
      <Stack gap="none">
        <Row spread wrap>
          <Text variant="heading">{title}</Text>
          {action}
          <AsOf text={asOf} />
        </Row>
        {Boolean(hint) && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}
