import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';
import {buildCatalogIndex, listFacetValues} from './search';

const selectProducts = (state: RootState) => selectRecords(state, 'products');

export const selectCatalogIndex = createSelector([selectProducts], buildCatalogIndex);

export const selectCategories = createSelector([selectProducts], products => listFacetValues(products, 'category'));
