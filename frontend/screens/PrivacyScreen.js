import LegalDocument from '@/components/legal/LegalDocument';
import { PRIVACY_POLICY } from '@/data/privacyPolicy';

/** The privacy policy. */
export default function PrivacyScreen() {
  const link = { label: 'Read the terms of use', routeName: 'Terms' };
  return <LegalDocument text={PRIVACY_POLICY} link={link} />;
}
