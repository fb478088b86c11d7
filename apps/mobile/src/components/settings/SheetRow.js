import { useState } from 'react';

import { ListRow } from '../common';

/** A row that opens `renderSheet(onClose)`. */
export function SheetRow({ renderSheet, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
