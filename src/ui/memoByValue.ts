import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** As memo, but compares objects and arrays by value, because reading a query again gives equal rows new objects. */
export function memoByValue<Props extends object>(Component: FunctionComponent<Props>): NamedExoticComponent<Props> {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
