import { useQuery } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { fetchLatestSignInCode } from '../inbox';
import { Section } from './Section';

const POLL_INTERVAL_MILLISECONDS = 1000;

export function SignInCodeSection() {
  const { data: latest, isError } = useQuery({
    queryKey: ['signInCode'],
    queryFn: () => fetchLatestSignInCode(location.origin),
    refetchInterval: POLL_INTERVAL_MILLISECONDS,
    retry: false,
  });

  return (
    <Section title="Latest sign-in code">
      <div role="status" className="flex min-h-12 items-center justify-between gap-3">
        {latest ? (
          <>
            <div className="min-w-0">
              <p className="text-[24px] leading-7 tracking-widest text-primary">{latest.code}</p>
              <p className="truncate text-text-muted">{latest.email}</p>
            </div>
            <Button
              label="Copy"
              variant="subtle"
              isCompact
              onPress={() => void navigator.clipboard.writeText(latest.code)}
            />
          </>
        ) : (
          <p className="text-text-muted">
            {isError
              ? 'The local inbox is not responding. Restart npm run dev.'
              : 'Sign in with any email address, and its code appears here.'}
          </p>
        )}
      </div>
    </Section>
  );
}
