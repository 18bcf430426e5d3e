import { MINUTE_MS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AcknowledgementBanner from '@/components/alerts/AcknowledgementBanner';
import Banner from '@/components/ui/Banner';
import { describeAttention } from '@/domain/attention/describeCause';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useCauses } from '@/hooks/attention/useProblems';

function CausesBanner({ causes }) {
  const navigation = useNavigation();
  const { isOutage, ...text } = describeAttention(causes, useCurrentTime(MINUTE_MS));
  return (
    <View testID="attention-banner">
      <Banner
        tone={isOutage ? 'danger' : 'warning'}
        icon={isOutage ? 'cloud-offline' : 'warning'}
        {...text}
        onPress={() => navigation.navigate('Attention')}
      />
    </View>
  );
}

/** Fleet's link to Needs attention, while there is a problem. */
export default function AttentionBanner() {
  const causes = useCauses();
  return (
    <>
      {causes.length > 0 && <CausesBanner causes={causes} />}
      <AcknowledgementBanner />
    </>
  );
}
