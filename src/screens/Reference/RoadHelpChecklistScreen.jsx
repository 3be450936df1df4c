import { useState } from 'react';
import { RowGroup } from '../../components/common/RowGroup';
import { GlossarySheet } from '../../components/guide/GlossarySheet';
import { GuideImage } from '../../components/guide/GuideImage';
import { GuideMarkdown } from '../../components/guide/GuideMarkdown';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SectionLinkRow } from '../../components/reference/SectionLinkRow';
import { findSection } from '../../content/guide';
import { findRoadHelpTopic } from '../../content/roadHelp';
import { useOpenSection } from '../../hooks/useOpenSection';
import { usePushScreen } from '../../hooks/usePushScreen';

export function RoadHelpChecklistScreen({ route }) {
  const section = findSection(route.params.sectionId);
  const [termId, setTermId] = useState(null);
  const openSection = useOpenSection();
  const pushScreen = usePushScreen();

  function openLinkedSection(sectionId) {
    if (findRoadHelpTopic(sectionId)) {
      pushScreen('RoadHelpChecklist', { sectionId });
    } else {
      openSection(sectionId);
    }
  }

  return (
    <Screen
      title={findRoadHelpTopic(section.id).title}
      overlay={
        termId && (
          <GlossarySheet termId={termId} onClose={() => setTermId(null)} />
        )
      }
    >
      <ScrollBody>
        <GuideMarkdown
          body={section.body}
          onOpenTerm={setTermId}
          onOpenSection={openLinkedSection}
        />
        {section.imageIds.map(imageId => (
          <GuideImage key={imageId} imageId={imageId} />
        ))}
        <RowGroup>
          <SectionLinkRow section={section} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
