import { useNavigation } from '@react-navigation/native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import TextButton from '@/components/ui/TextButton';

/**
 * @typedef {object} LegalText
 * @property {string} title
 * @property {string} subtitle
 * @property {{ heading: string, paragraphs: string[] }[]} sections
 */

/**
 * A screen of legal text that ends with a link to the other legal screen.
 * @param {{ text: LegalText, link: { label: string, routeName: string } }} props
 */
export default function LegalDocument({ text, link }) {
  const navigation = useNavigation();
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title={text.title} subtitle={text.subtitle} />
      {text.sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <AppText variant="heading" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="secondaryText" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
      <TextButton label={link.label} onPress={() => navigation.replace(link.routeName)} />
    </Screen>
  );
}
