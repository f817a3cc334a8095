/** Splits items into consecutive groups, before each item for which startsGroup is true. */
export const splitSequence = <Item>(
  items: Item[],
  startsGroup: (currentGroup: Item[], item: Item, index: number) => boolean,
): Item[][] => {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const currentGroup = groups[groups.length - 1];
    if (index === 0 || startsGroup(currentGroup, item, index)) {
      groups.push([item]);
    } else {
      currentGroup.push(item);
    }
  });
  return groups;
};
