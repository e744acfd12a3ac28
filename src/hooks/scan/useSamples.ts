import { useMemo } from 'react';
import { samplesAmong, type BundledProduct } from '../../domain/scan/productLookup';
import { bundledProducts } from '../../services/products/bundledProducts';
import { useVoice } from '../useVoice';

export function useSamples(): BundledProduct[] {
  const { language } = useVoice();
  return useMemo(() => samplesAmong(bundledProducts(), language), [language]);
}
