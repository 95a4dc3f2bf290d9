import Milk from 'lucide-react-native/icons/milk';
import { Fragment, useState, type ReactElement } from 'react';

import { Separator } from '@/components/ui/Separator';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { PRESET_FEED_TYPES, type PresetFeedType } from '@/domain/settings';

import { FeedValuesRow } from './FeedValuesRow';

/** The composition of each preset feed, of which one at a time is expanded. */
export function FeedsPanel(): ReactElement {
  const [expandedType, setExpandedType] = useState<PresetFeedType | null>('breastMilk');

  return (
    <TitledPanel title="Feeds" icon={Milk}>
      {PRESET_FEED_TYPES.map((feedType, index) => (
        <Fragment key={feedType}>
          {index > 0 && <Separator />}
          <FeedValuesRow
            feedType={feedType}
            isExpanded={feedType === expandedType}
            onToggle={() => setExpandedType(feedType === expandedType ? null : feedType)}
          />
        </Fragment>
      ))}
    </TitledPanel>
  );
}
