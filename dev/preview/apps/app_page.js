export function AppPage({title, children}) {
  return (
    <section className="layer app-page" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
