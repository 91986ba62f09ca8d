import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { commonText } from '../../../i18n/common';
import { weddingFileText } from '../../../i18n/weddingFile';
import { welcomeText as text } from '../../../i18n/welcome';
import { AppText, Button, ButtonRow, Screen, Touchable } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { startDemo } from '../../../stores/weddings/demo';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const tryDemo = (): void => {
    startDemo();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
  const openWeddings = (): void =>
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Weddings' } }] });
  return (
    <Screen
      footer={
        <>
          <Button label={text.start} onPress={() => navigation.navigate('WeddingForm', { mode: 'create' })} />
          <ButtonRow>
            <Button variant="quiet" icon="play" label={text.tryDemo} onPress={tryDemo} />
            <Button
              variant="quiet"
              icon="folder-open-outline"
              label={weddingFileText.open.title}
              onPress={() => navigation.navigate('OpenWeddingFile')}
            />
          </ButtonRow>
          <Touchable onPress={openWeddings} style={styles.link}>
            <AppText variant="detail" tone="accent" centered>
              {text.alreadyPlanned}
            </AppText>
          </Touchable>
        </>
      }
    >
      <View style={styles.hero}>
        <Image aria-hidden source={require('../../../../assets/splash.png')} style={styles.mark} />
        <AppText variant="overline" tone="accent" centered>
          {commonText.appName}
        </AppText>
        <AppText variant="display" role="heading" centered>
          {text.headline}
        </AppText>
        <AppText centered>{text.summary}</AppText>
        <AppText variant="detail" tone="neutral" centered>
          {text.noAccount}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    maxWidth: 400,
  },
  link: { justifyContent: 'center' },
  mark: { width: 112, height: 112 },
});
