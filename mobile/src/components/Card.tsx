import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Button, type Action } from "./Button";
import { Text } from "./Text";

interface CardProps {
  title?: string;
  /** A link beside the title, such as "See all". */
  action?: Action;
  children: ReactNode;
}

export const CARD = "rounded-xl border border-line bg-card";

export function Heading({ title, action }: Omit<CardProps, "children">): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Text role="heading" aria-level={2} look="label" tone="muted" className="flex-1">
        {title}
      </Text>
      {action && <Button {...action} variant="link" className="-my-3 -me-3" />}
    </View>
  );
}

export function Card({ title, action, children }: CardProps): ReactNode {
  return (
    <View className={`${CARD} gap-3 p-4`}>
      {title && <Heading title={title} action={action} />}
      {children}
    </View>
  );
}

const Divider = (): ReactNode => <View className="ms-4 border-t border-line" />;

/** `Row`s in a card, with hairlines between them and the title above. It is left out when it has none. */
export function RowGroup({ title, action, children }: CardProps): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className={title ? "gap-2 pt-1" : ""}>
      {title && <Heading title={title} action={action} />}
      <View className={`${CARD} overflow-hidden`}>
        {rows.map((row, i) => (
          <Fragment key={(row as { key?: string }).key ?? i}>
            {i > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

/** Equal columns, which wrap when the screen is narrow or the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children).map((child, i) => (
        <View key={(child as { key?: string }).key ?? i} className="max-w-full grow basis-[7.5rem]">
          {child}
        </View>
      ))}
    </View>
  );
}
