import LegalDocument from '@/components/legal/LegalDocument';
import { TERMS_OF_USE } from '@/data/termsOfUse';

/** The terms of use. */
export default function TermsScreen() {
  const link = { label: 'Read the privacy policy', routeName: 'Privacy' };
  return <LegalDocument text={TERMS_OF_USE} link={link} />;
}
