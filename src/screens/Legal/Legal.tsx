import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { FadeInView } from '../../components/ui/FadeInView/FadeInView';
import { Screen } from '../../components/ui/Screen/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { styles } from './Legal.style';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${route.params.document}`, { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map(({ heading, body }, index) => (
        <FadeInView key={heading} index={index}>
          <Card style={styles.section}>
            <AppText role="heading" variant="button">
              {heading}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </Card>
        </FadeInView>
      ))}
    </Screen>
  );
}
