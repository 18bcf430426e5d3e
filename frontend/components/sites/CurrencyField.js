import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import CheckRow from '@/components/ui/CheckRow';
import Dialog from '@/components/ui/Dialog';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { CURRENCIES } from '@/domain/sites/currencies';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';

function CurrencyDialog({ currency, onSelect, onClose }) {
  const maxHeight = useIsShortWindow() ? 140 : 364;
  return (
    <Dialog icon="cash-outline" title="Currency" onClose={onClose}>
      <ScrollView nestedScrollEnabled role="radiogroup" aria-label="Currency" style={{ maxHeight }}>
        {CURRENCIES.map(({ code, name }) => (
          <CheckRow
            key={code}
            role="radio"
            isChecked={code === currency}
            title={`${code} · ${name}`}
            onPress={() => onSelect(code)}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
}

/**
 * Shows a currency code and opens the list of currencies.
 * @param {{ currency: string, onChange: (currency: string) => void }} props
 */
export default function CurrencyField({ currency, onChange }) {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(code) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <View style={styles.field}>
      <AppText variant="overline">Currency</AppText>
      <Touchable
        aria-label={`Currency, ${currency}`}
        onPress={() => setIsOpen(true)}
        style={[
          layout.row,
          styles.box,
          { backgroundColor: theme.field, borderColor: theme.border },
        ]}
      >
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {currency}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <CurrencyDialog
          currency={currency}
          onSelect={selectCurrency}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
