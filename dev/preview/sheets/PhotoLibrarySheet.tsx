import { SAMPLES } from '../../samples/catalog';
import { loadSample, sampleUrl } from '../samplePictures';
import { useControls } from '../state/controls';
import { SheetFrame } from './SheetFrame';

export function PhotoLibrarySheet({
  onPick,
}: {
  onPick(picture: Blob | null): void;
}) {
  const language = useControls(controls => controls.language);
  const ownLanguageFirst = [
    ...SAMPLES.filter(sample => sample.language === language),
    ...SAMPLES.filter(sample => sample.language !== language),
  ];

  return (
    <SheetFrame title="Photos" closeLabel="Cancel" onClose={() => onPick(null)}>
      <label className="sheet-action">
        Choose a file from this computer…
        <input
          type="file"
          onChange={({ target }) => onPick(target.files?.[0] ?? null)}
        />
      </label>
      <div className="photo-grid">
        {ownLanguageFirst.map(({ id, title }) => (
          <button
            key={id}
            data-testid={`sample-${id}`}
            onClick={async ({ detail: clicksInARow }) => {
              // The second half of the double tap that opened this sheet.
              if (clicksInARow < 2) {
                onPick(await loadSample(id));
              }
            }}
          >
            <img src={sampleUrl(id)} alt="" loading="lazy" decoding="async" />
            {title}
          </button>
        ))}
      </div>
    </SheetFrame>
  );
}
