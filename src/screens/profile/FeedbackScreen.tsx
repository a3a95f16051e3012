import { useState } from 'react';

import { FeedbackForm } from '../../widgets/profile/FeedbackForm';
import { FeedbackReceipt } from '../../widgets/profile/FeedbackReceipt';

export const FeedbackScreen = () => {
  const [feedbackId, setFeedbackId] = useState<string | null>(null);
  return feedbackId ? (
    <FeedbackReceipt feedbackId={feedbackId} />
  ) : (
    <FeedbackForm onQueued={setFeedbackId} />
  );
};
