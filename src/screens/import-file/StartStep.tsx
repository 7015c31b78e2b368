import BookOpen from 'lucide-react-native/icons/book-open';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { LatestImportSection } from './LatestImportSection';
import { StepPrompt } from './StepPrompt';

export function StartStep({ onPickFile }: { onPickFile: () => void }): ReactNode {
  return (
    <>
      <ScreenHeader title="Import a file" />
      <ScrollContent>
        <StepPrompt
          title="Bring in your transactions"
          message="Choose a CSV, OFX, QFX or QIF file. You’ll review everything before it’s saved."
        />
        <RowGroup inset="tile">
          <ListRow
            title="From your bank"
            subtitle="Marks your entries cleared and adds what you missed."
            leading={<IconTile icon={Landmark} tone="green" />}
          />
          <ListRow
            title="From another app"
            subtitle="Keeps your categories, check numbers and transfers."
            leading={<IconTile icon={BookOpen} tone="violet" />}
          />
          <ListRow
            title="Stays on this phone"
            subtitle="No bank sign-in, and nothing is uploaded."
            leading={<IconTile icon={ShieldCheck} tone="blue" />}
          />
        </RowGroup>
        <LatestImportSection />
      </ScrollContent>
      <Footer>
        <Button label="Choose a file" icon={FolderOpen} onPress={onPickFile} />
      </Footer>
    </>
  );
}
