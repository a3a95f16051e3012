import { describeAuthError } from '../../features/auth/describeAuthError';
import { FieldError } from '../../shared/ui/fields/Field';

type RequestErrorProps = { error: Error | null };

export const RequestError = ({ error }: RequestErrorProps) =>
  error && <FieldError message={describeAuthError(error)} />;
