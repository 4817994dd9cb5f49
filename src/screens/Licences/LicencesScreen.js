import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { Sheet } from '../../components/Sheet';
import notices from './notices.json';

const SECTIONS = Object.entries(notices).map(([key, records]) => ({
  key,
  records: records.map(notice => ({ ...notice, id: notice.name })),
}));

export function LicencesScreen() {
  const { t } = useTranslation('settings');
  const [openNotice, setOpenNotice] = useState(null);
  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('licences.title')} />
      <SectionedList
        sections={SECTIONS}
        getHeading={({ key }) => t(`licences.${key}`)}
        renderRecord={notice => (
          <ListRow
            title={notice.name}
            subtitle={notice.licence}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <Sheet
          isTall
          title={openNotice.name}
          onClose={() => setOpenNotice(null)}
        >
          <AppText selectable variant="secondary" languageCode="en">
            {openNotice.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
