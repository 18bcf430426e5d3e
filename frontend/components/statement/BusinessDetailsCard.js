import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import TextField from '@/components/ui/TextField';
import { BUSINESS_FIELD_LENGTHS, normalizeBusinessDetails } from '@/domain/statement/statement';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const FIELDS = [
  { name: 'name', label: 'Business name', autoCapitalize: 'words', autoComplete: 'organization' },
  { name: 'address', label: 'Address', autoCapitalize: 'words', autoComplete: 'street-address' },
  { name: 'taxNumber', label: 'Tax number', autoCapitalize: 'characters' },
];

/** The optional details at the head of the PDF. Each keystroke is saved, so leaving loses nothing. */
export default function BusinessDetailsCard() {
  const { stores } = useRuntime();
  const business = useStoreValue('business', (state) => state);
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = Object.values(normalizeBusinessDetails(business)).find(Boolean);
  return (
    <RowGroup>
      <ListRow
        icon="briefcase"
        title="Business details"
        caption={summary ?? 'Optional name, address and tax number'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </ListRow>
      {isExpanded && (
        <View style={[layout.stack, styles.fields]}>
          {FIELDS.map(({ name, ...fieldProps }) => (
            <TextField
              key={name}
              {...fieldProps}
              maxLength={BUSINESS_FIELD_LENGTHS[name]}
              value={business[name]}
              onChangeText={(text) => stores.business.setState({ [name]: text })}
            />
          ))}
          <AppText variant="footnote">Printed on the PDF, and saved on this phone only.</AppText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: space.lg } });
