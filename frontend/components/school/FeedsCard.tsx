import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CardActions, IconCard } from '@/components/ui/IconCard';
import { useAppSelector } from '@/store/hooks';
import { selectFeeds } from '@/store/school/selectors';
import { FeedForm } from './FeedForm';
import { FeedRow } from './FeedRow';

export function FeedsCard(): ReactNode {
  const feeds = useAppSelector(selectFeeds);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <IconCard
      icon="calendar-outline"
      title="School calendar"
      detail="Canvas without a token, Moodle, Brightspace or Blackboard"
    >
      {feeds.map((feed) => (
        <FeedRow key={feed.id} feed={feed} />
      ))}
      {isAdding ? (
        <FeedForm onClose={() => setIsAdding(false)} />
      ) : (
        <CardActions>
          <Button
            compact
            kind="secondary"
            icon="add"
            label="Add a calendar"
            onPress={() => setIsAdding(true)}
          />
        </CardActions>
      )}
    </IconCard>
  );
}
