import { useEffect, useRef, useState } from 'react';
import { reportFailedSave } from '../../actions/feedback';
import { scanBarcode } from '../../actions/scan/scanBarcode';
import { hasIngredients, type Barcode } from '../../domain/barcodes/barcode';
import { BarcodeReader, type Reading, type Sighting } from '../../domain/barcodes/BarcodeReader';
import type { Size } from '../../domain/camera/framing';
import { tick } from '../../services/camera/tick';
import { useAppNavigation } from '../useAppNavigation';

/** How long a remark stays after its code was last seen: time to read it, and to tap. */
const REMARK_MS = 2500;

export interface BarcodeScanning {
  /** A code in view that opens nothing by itself. */
  remark: Reading | null;
  /** Call when the camera starts looking for barcodes. */
  resume: () => void;
  onSighting: (sighting: Sighting, view: Size) => void;
  /** Stores a scan of a product and shows it. Rejects when it can't be stored. */
  open: (barcode: Barcode) => Promise<void>;
}

export function useBarcodeScanning(): BarcodeScanning {
  const navigation = useAppNavigation();
  const [reader] = useState(() => new BarcodeReader());
  const [remark, setRemark] = useState<Reading | null>(null);
  // The camera reports again before React has rendered.
  const busy = useRef(false);
  const remarkTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(remarkTimer.current), []);

  const open = async (barcode: Barcode): Promise<void> => {
    busy.current = true;
    setRemark(null);
    try {
      const scanId = await scanBarcode(barcode);
      // Someone who moved on during a slow lookup finds the scan in History.
      if (navigation.isFocused()) navigation.navigate('ScanResult', { scanId });
    } finally {
      reader.hold(barcode.key, performance.now());
      busy.current = false;
    }
  };

  const showRemark = (reading: Reading): void => {
    setRemark((shown) =>
      shown?.outcome === reading.outcome && shown.barcode.key === reading.barcode.key ? shown : reading,
    );
    clearTimeout(remarkTimer.current);
    remarkTimer.current = setTimeout(() => setRemark(null), REMARK_MS);
  };

  const onSighting = (sighting: Sighting, view: Size): void => {
    if (busy.current || !navigation.isFocused()) return;
    const reading = reader.see(sighting, view, performance.now());
    if (!reading) return;
    if (reading.outcome === 'accepted') tick();
    if (reading.outcome === 'accepted' && hasIngredients(reading.barcode.kind))
      open(reading.barcode).catch(reportFailedSave);
    else showRemark(reading);
  };

  return { remark, resume: () => reader.resume(performance.now()), onSighting, open };
}
