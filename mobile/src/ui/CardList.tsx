/** A virtualised screen body made of labelled cards of rows, with other blocks between them. */
import type { ReactElement, ReactNode } from 'react'
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native'
import { CardSlice, Section } from './Card'
import { LIST_PADDING } from './Screen'
import { space } from './theme'

interface ListPart {
  key: string
  render(): ReactElement
}

/** Nothing at all, label included, when there are no items. */
export function cardRows<T>(
  label: string | null,
  items: readonly T[],
  keyOf: (item: T) => string,
  renderRow: (item: T) => ReactElement,
): ListPart[] {
  const rows = items.map((item, index) => ({
    key: keyOf(item),
    render: () => (
      <View style={index === items.length - 1 && styles.block}>
        <CardSlice index={index} count={items.length}>
          {renderRow(item)}
        </CardSlice>
      </View>
    ),
  }))
  if (label === null || rows.length === 0) return rows
  const render = (): ReactElement => (
    <View style={styles.label}>
      <Section label={label} />
    </View>
  )
  return [{ key: label, render }, ...rows]
}

export function block(key: string, content: ReactNode): ListPart[] {
  return content ? [{ key, render: () => <View style={styles.block}>{content}</View> }] : []
}

const renderPart: ListRenderItem<ListPart> = ({ item }) => item.render()

export function CardList({ parts }: { parts: ListPart[][] }): ReactElement {
  return (
    <FlatList
      data={parts.flat()}
      renderItem={renderPart}
      windowSize={3}
      contentContainerStyle={LIST_PADDING}
    />
  )
}

const styles = StyleSheet.create({
  block: { marginBottom: space.m },
  label: { marginBottom: space.s },
})
