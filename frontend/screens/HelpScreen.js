import { Fragment } from 'react';
import ContactCard from '@/components/help/ContactCard';
import QuestionRow from '@/components/help/QuestionRow';
import RowGroup from '@/components/ui/RowGroup';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SectionLabel from '@/components/ui/SectionLabel';
import { HELP_TOPICS } from '@/data/helpTopics';

/** The common questions and the support contact. */
export default function HelpScreen() {
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title="Help" subtitle="Common questions" />
      {HELP_TOPICS.map(({ heading, entries }) => (
        <Fragment key={heading}>
          <SectionLabel>{heading}</SectionLabel>
          <RowGroup>
            {entries.map((entry) => (
              <QuestionRow key={entry.question} {...entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <ContactCard />
    </Screen>
  );
}
