/** A line that the user should not miss, with room for a button below it and an `action` beside it. */
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const KINDS = {
  info: { fill: 'blue', tone: 'link', icon: 'information-circle' },
  success: { fill: 'green', tone: 'green', icon: 'checkmark-circle' },
  warning: { fill: 'orange', tone: 'amber', icon: 'warning' },
  error: { fill: 'red', tone: 'red', icon: 'alert-circle' },
};

export function Notice({ text, kind = 'info', icon, action, children }) {
  const look = KINDS[kind];
  // Only a browser reads an alert out by its role.
  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(text);
  }, [kind, text]);
  return (
    <Card fill={look.fill} role={kind === 'error' ? 'alert' : 'status'}>
      <Row align="flex-start">
        <Icon name={icon ?? look.icon} tone={look.tone} />
        <Text variant="small">{text}</Text>
        {action}
      </Row>
      {children}
    </Card>
  );
}
