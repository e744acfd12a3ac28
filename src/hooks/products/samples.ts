import { useMemo } from 'react';
import { samplesAmong, type BundledProduct } from '../../domain/scans/productLookup';
import { useFormats } from '../../i18n/useFormats';
import { bundledProducts } from '../../services/products/bundledProducts';

export function useSamples(): BundledProduct[] {
  const { language } = useFormats();
  return useMemo(() => samplesAmong(bundledProducts(), language), [language]);
}
