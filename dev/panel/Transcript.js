const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  fractionalSecondDigits: 1,
});

export function Transcript({ entries }) {
  return (
    <ol className="transcript" aria-label="Transcript">
      {entries.map(({ id, at, text, detail }) => (
        <li key={id}>
          <time>{TIME_FORMAT.format(at)}</time>
          <span lang="id" data-testid="spoken-text">
            {text}
          </span>
          <small>{detail}</small>
        </li>
      ))}
    </ol>
  );
}
