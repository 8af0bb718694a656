import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { color, corner, gap, size, tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Touchable';
import { Words } from './AppText';

const LOOKS = {
  main: { ground: color.action, edge: color.action, ink: color.page },
  second: { ground: 'transparent', edge: color.edgeStrong, ink: color.text },
  quiet: { ground: 'transparent', edge: 'transparent', ink: color.actionText },
  done: { ground: tone.green.wash, edge: 'transparent', ink: tone.green.ink },
  danger: { ground: tone.red.wash, edge: color.danger, ink: tone.red.ink },
};

interface Props {
  label: string;
  onPress(): void;
  testID: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ label, look = 'main', icon, busy = false, ...rest }: Props): ReactElement {
  const { ground, edge, ink } = LOOKS[look];
  return (
    <Tap
      disabled={busy}
      aria-busy={busy}
      style={[
        styles.button,
        look !== 'quiet' && styles.full,
        { backgroundColor: ground, borderColor: edge },
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Words kind="strong" ink={ink} style={styles.label}>
        {label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.tight,
    borderWidth: 1,
    borderRadius: corner.box,
  },
  full: { minHeight: size.button, paddingHorizontal: gap.snug, paddingVertical: gap.tight },
  label: { flexShrink: 1, textAlign: 'center' },
});
