import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '@/common/components/BrandGradient';
import { Card } from '@/common/components/Card';
import { Icon } from '@/common/components/Icon';
import { Text } from '@/common/components/Text';
import { SendingContext } from '@/common/forms/SendingContext';
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';

interface SignInLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Disables the controls in the card. */
  isSending: boolean;
}

export function SignInLayout({
  title,
  description,
  children,
  footer,
  isSending,
}: SignInLayoutProps): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const cardOffsetRef = useRef(0);

  // Scrolls the band away, so that the whole card fits above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollViewRef.current?.scrollTo({ y: cardOffsetRef.current - top });
    });
    return () => subscription.remove();
  }, [top]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <BrandGradient style={[styles.band, { paddingTop: top }]}>
          <View style={styles.logo}>
            <Icon name="card" color="textOnBrand" size="xl" />
          </View>
          <Text variant="amount" color="textOnBrand">
            {t('appName')}
          </Text>
          <Text color="textOnBrand">{t('tagline')}</Text>
        </BrandGradient>
        <Card
          style={styles.card}
          onLayout={({ nativeEvent }) => {
            cardOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="detail" color="secondaryText">
              {description}
            </Text>
          </View>
          <SendingContext value={isSending}>{children}</SendingContext>
        </Card>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const CARD_OVERLAP = 40;

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  band: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxxl,
    paddingBottom: CARD_OVERLAP + SPACING.xxxl,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xxl,
    marginBottom: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: colors.fillOnBrand,
  },
  card: {
    gap: SPACING.lg,
    padding: SPACING.xxl,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: -CARD_OVERLAP,
  },
  heading: { gap: SPACING.xs },
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
}));
