/** A chip for each of the pages that span all projects. */
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { companyPages } from './pages';

export function CompanyLinks({ navigation }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {companyPages.map(({ name, labelKey, icon }) => (
        <Chip
          key={name}
          role="button"
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Row>
  );
}
