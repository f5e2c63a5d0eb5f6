import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatOption,
  OPTION_FIELDS,
  type PartialOptions,
} from '../../../localization/formatOption';
import { NailPreview } from '../../nail/NailPreview/NailPreview';
import { AppText } from '../../ui/AppText/AppText';
import { HorizontalList } from '../../ui/HorizontalList/HorizontalList';
import { styles } from './OptionChips.style';

/** The four choices of a design. One that is not made yet shows its field's name. */
export function OptionChips({ options }: { options: PartialOptions }) {
  const { t } = useTranslation();
  return (
    <HorizontalList gap={6}>
      {OPTION_FIELDS.map(field => {
        const value = formatOption(options, field);
        const fieldName = t(`fields.${field}`);
        return (
          <View
            key={field}
            accessible
            aria-label={t('design.option', {
              field: fieldName,
              value: value ?? t('design.notChosen'),
            })}
            style={[styles.chip, value === null && styles.empty]}
          >
            {field === 'color' && options.colorId !== null && (
              <View style={styles.swatch}>
                <NailPreview
                  kind="hand"
                  colorId={options.colorId}
                  shape="almond"
                  length="medium"
                  style="plain"
                  height={20}
                />
              </View>
            )}
            <AppText variant="label" color={value === null ? 'textSecondary' : 'text'}>
              {value ?? fieldName}
            </AppText>
          </View>
        );
      })}
    </HorizontalList>
  );
}
