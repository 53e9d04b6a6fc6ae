import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { tones } from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import useAnnouncement from '../hooks/useAnnouncement';
import Icon from './Icon';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

const DEFAULT_ICONS = { success: 'check-circle-outline', error: 'alert-circle-outline' };

function getPlainText(nodes) {
  return Children.toArray(nodes)
    .filter(node => typeof node !== 'object')
    .join('');
}

/**
 * A tinted message, with an optional bold `title` before it and `action: {title, onPress}` after.
 * A screen reader speaks an alert as soon as it appears.
 */
export default function Notice({
  tone = 'warning',
  isAlert = tone === 'error',
  isCompact,
  icon,
  title,
  action,
  children,
  style,
}) {
  const { color, surface } = tones[tone];
  useAnnouncement(isAlert && getPlainText([title && `${title} `, children]));

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: surface }, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} color={color} />
      <Text variant={isCompact ? 'caption' : 'body'} color={color} isFlexible>
        {Boolean(title) && (
          <Text variant={isCompact ? 'captionStrong' : 'strong'} color={color}>{`${title} `}</Text>
        )}
        {children}
      </Text>
      {action && <LinkButton color={color} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 44,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
});
