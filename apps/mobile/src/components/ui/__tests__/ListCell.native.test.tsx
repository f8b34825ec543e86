import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { PullList } from '../PullList'

const list = names => (
  <PullList
    data={names}
    keyExtractor={name => name}
    renderItem={({ item }) => <Text>{item}</Text>}
    onPull={async () => {}}
  />
)

test("the last row's layout may be reported after the list has shrunk", async () => {
  await render(list(['first', 'second', 'last']))
  const { onLayout } = screen.getByText('last').parent.props
  await screen.rerender(list(['first', 'last']))
  await act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } } }))
  expect(screen.getByText('last')).toBeOnTheScreen()
})
