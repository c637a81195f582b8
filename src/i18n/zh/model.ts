import type { model as english } from '../en/model';

export const model: typeof english = {
  title: '模型',
  default: '默认',
  isDefault: '当前为默认模型：α 恒定，理论板，全凝器。',
  curve: {
    title: '相平衡关系',
    about:
      '可用 x–y 平衡数据代替 α。平衡线是通过各数据点的单调光滑曲线，求 R_min 时会考虑操作线与平衡线相切的情形。',
    alpha: 'α 恒定',
    table: 'x–y 平衡数据',
  },
  efficiency: {
    title: '板效率',
    about:
      '全塔效率把塔内理论板数折算为实际板数。单板效率（气相默弗里效率）使每块板的梯级变小，再沸器仍按理论板计。',
    none: '不考虑',
    overall: '全塔效率',
    murphree: '单板效率',
    field: '大于 0，不超过 1',
    percent: 'E 是不超过 1 的小数。%{typed}% 请输入 %{meant}。',
  },
  condenser: {
    title: '冷凝器',
    about: '分凝器相当于一块理论板，即第一个梯级。各板数都会注明是否含分凝器。',
    total: '全凝器',
    partial: '分凝器',
  },
  kept: {
    title: '已存的平衡数据',
    keep: '命名保存',
    points: '%{points} 个点',
    inUse: '%{points} 个点 · 使用中',
    deleteTitle: '删除这份平衡数据？',
    deleteText: '“%{name}”将从列表中删除。用到它的计算单各自存有副本，不受影响。',
  },
  table: {
    field: '粘贴或输入 x、y，按行或按列均可',
    read: '已读入 %{points} 个点。',
    withTemperatures: '各点带有温度。',
    wasPercent: '数值按百分数处理。',
    wasSwapped: '第一组数值较大，已当作 y。',
    azeotrope: '平衡线在 x = %{x} 处与对角线相交，存在恒沸点。',
    spoken: '通过已读入的 %{points} 个点的平衡线。',
    use: '使用这份数据',
    inUse: '正在使用这份数据。',
    row: '第 %{row} 行',
    point: '第 %{n} 个点',
    noNumbers: '没有找到数字。请每行写一对 x 和 y，例如 0.2 0.38。',
    notNumber: '%{place}：“%{cell}”不是数字。',
    ragged:
      '%{place}有 %{found} 个数，其他行有 %{usual} 个，请改正或删去。若逗号是小数点，请用空格或分号分隔数值。',
    unclear:
      '%{place}有 %{found} 个数，无法判断哪个是 x、哪个是 y，请加上表头 x、y。若逗号是小数点，请用空格或分号分隔数值。',
    eitherWay: '从第 1 行起，按行读和按列读都说得通，请标明 x 和 y。',
    mixedScales: '从%{place}起，一组数像小数，另一组像百分数或温度。请加上表头，百分数注明 %。',
    outOfRange: '%{place}：(%{x}, %{y}) 超出了摩尔分数 0 到 1 的范围。',
    pureEnd: '%{place}：x = %{x} 是纯组分，y 也应为 %{x}。',
    repeated: '%{place}：x = %{x} 在%{other}已出现且 y 不同，请只保留一个。',
    notRising:
      '%{place}：x = %{x} 时 y = %{y}，小于 x = %{otherX} 时的 %{otherY}（%{other}）。y 须随 x 增大。',
    notVolatile: '没有一个点的 y 大于 x。请使用易挥发组分的组成，或对调 x、y。',
    byMass: '表头标的是质量分数，请先换算为摩尔分数。',
    tooFew: '至少需要 %{min} 个点。',
    tooMany: '%{place}已超出 %{max} 个点的上限，请精简数据。',
    tooLong: '到%{place}已远超 %{max} 个点的上限，请只粘贴数据表。',
  },
};
