import { useState } from 'react';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import { space } from '@/styles/tokens';

/**
 * A question that expands to its answer.
 * @param {{ question: string, answer: string }} props
 */
export default function QuestionRow({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </ListRow>
      {isExpanded && (
        <AppText color="secondaryText" style={{ paddingBottom: space.lg }}>
          {answer}
        </AppText>
      )}
    </View>
  );
}
