interface PresentedSheet {
  giveWay(): void;
  gone: Promise<void>;
}

const presented = new Set<PresentedSheet>();

/** Counts a sheet as covering the screen until the returned function is called. */
export function notePresented(giveWay: () => void): () => void {
  let markGone: () => void;
  const gone = new Promise<void>(resolve => {
    markGone = resolve;
  });
  const sheet = {giveWay, gone};
  presented.add(sheet);
  return () => {
    presented.delete(sheet);
    markGone();
  };
}

/** Asks each sheet to give way, also one that opens meanwhile, and resolves once the last has slid away. */
export async function clearSheets(): Promise<void> {
  for (const sheet of presented) {
    sheet.giveWay();
    await sheet.gone;
  }
}
