/** The lime band that holds a page's heading. */
export function TitleBand({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <div class="title-band">
      <h1 dir="auto">{title}</h1>
      {subtitle && <p>{subtitle}</p>}
    </div>
  );
}
