import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEGAL_LINKS } from '@/services/legal-links';
import { space } from '@/theme';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { toast } from '../ui/Toasts';

const open = (address: string) => (): void =>
  void openURL(address).catch(() => toast('danger', 'It did not open', address));

export function LegalLinks(): ReactElement {
  return (
    <View style={[layout.wrap, styles.links]}>
      <TextLink
        testID="privacy-policy"
        role="link"
        label="Privacy policy"
        onPress={open(LEGAL_LINKS.privacy)}
      />
      <TextLink testID="terms" role="link" label="Terms of use" onPress={open(LEGAL_LINKS.terms)} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: space.xl, rowGap: space.xl },
});
