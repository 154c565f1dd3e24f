import { useState } from 'react';
import { SectionList, View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenIntroduction } from '../../../components/ScreenIntroduction';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { useListProps } from '../../../components/useListProps';
import { ASSET_NOTICES, PACKAGE_NOTICES } from './notices.generated';

type Notice = (typeof PACKAGE_NOTICES)[number];

export function LicencesScreen() {
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  return (
    <Screen>
      <TopBar />
      <SectionList
        {...useListProps()}
        sections={[
          { title: 'Type, pictures and facts', data: ASSET_NOTICES },
          { title: 'Software', data: PACKAGE_NOTICES },
        ]}
        keyExtractor={notice => notice.name}
        stickySectionHeadersEnabled={false}
        initialNumToRender={18}
        ListHeaderComponent={
          <View className="-mb-4">
            <ScreenIntroduction title="Licences">
              With thanks to everyone who shares their work.
            </ScreenIntroduction>
          </View>
        }
        renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenNotice(item)}
            />
          </CardSegment>
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          {/* iOS draws nothing for a single text view that is thousands of points high. */}
          {openNotice.text.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
