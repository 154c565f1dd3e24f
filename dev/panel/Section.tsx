import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="flex flex-col gap-2.5 rounded-card bg-surface p-4">
      <h2 className="font-display text-[17px]">{title}</h2>
      {children}
    </section>
  );
}
