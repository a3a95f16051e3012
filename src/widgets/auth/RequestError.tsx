import { describeAuthError } from '../../features/auth/describeAuthError';
import { Notice } from '../../shared/ui/Notice';

type RequestErrorProps = { error: Error | null };

export const RequestError = ({ error }: RequestErrorProps) =>
  error && <Notice isAlert tone="error" icon="circle-alert" message={describeAuthError(error)} />;
