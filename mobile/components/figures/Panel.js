/** The white, outlined card that holds one of the dashboard's answers under its heading. */
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

/** `asOf` says which day it stands at, for when the page around it shows a period. */
export function Panel({ title, hint, asOf, action, children, ...props }) {
  return (
    <Card fill="white" role="group" aria-label={title} {...props}>
      <Stack gap="none">
        <Row spread wrap>
          <Text variant="heading">{title}</Text>
          {action}
          {Boolean(asOf) && (
            <Text variant="tag" tone="secondary">
              {asOf}
            </Text>
          )}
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
