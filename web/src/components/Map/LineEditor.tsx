import { Button, Group, Text } from '@mantine/core';
import {
    mdiCheck,
    mdiDrawPen,
    mdiEraser,
    mdiMapMarkerRemoveOutline,
    mdiSwapHorizontal,
    mdiUndo,
    mdiVectorPolylinePlus,
} from '@mdi/js';
import { convertToCoordinate, type Coordinate } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import {
    insertPoint,
    movePoint,
    removePoint,
    reverseLines,
    type Lines,
    type PointAddress,
} from '../../domain/editing/editLines';
import { Icon } from '../ui';
import { EditableLines } from './EditableLines';
import { OfficeMap } from './OfficeMap';

/** `extend` adds clicked points to a line; `split` starts a new line with the next click. */
type DrawingMode = 'off' | 'extend' | 'split';

const INSTRUCTIONS: Record<DrawingMode, string> = {
    off: 'Zoom in, then drag a point to move it, or click the line to insert one.',
    extend: 'Click the map to add a point after the selected one, or at the end.',
    split: 'Click where the new section starts.',
};

interface ToolButtonProps {
    label: string;
    icon: string;
    isDisabled: boolean;
    onClick: () => void;
}

function ToolButton({ label, icon, isDisabled, onClick }: ToolButtonProps): ReactElement {
    return (
        <Button
            variant="light"
            size="sm"
            px="sm"
            leftSection={<Icon path={icon} size={18} />}
            disabled={isDisabled}
            onClick={onClick}
        >
            {label}
        </Button>
    );
}

interface LineEditorProps {
    lines: Lines;
    /** Joins each line's last point to its first. */
    isClosed?: boolean;
    onChange: (lines: Lines) => void;
}

export function LineEditor({ lines, isClosed = false, onChange }: LineEditorProps): ReactElement {
    const isEmpty = lines.length === 0;
    const [mode, setMode] = useState<DrawingMode>(isEmpty ? 'extend' : 'off');
    const [selection, setSelection] = useState<PointAddress | null>(null);
    const [history, setHistory] = useState<Lines[]>([]);
    const isDrawing = mode !== 'off';

    function changeLines(newLines: Lines, newSelection: PointAddress | null = null): void {
        setHistory([...history, lines]);
        setSelection(newSelection);
        onChange(newLines);
    }

    function undoChange(): void {
        onChange(history.at(-1) ?? lines);
        setHistory(history.slice(0, -1));
        setSelection(null);
    }

    function insertAt(address: PointAddress, coordinate: Coordinate): void {
        changeLines(insertPoint(lines, address, coordinate), address);
    }

    function getNextAddress(): PointAddress {
        const lastLine = lines.at(-1);
        if (mode === 'split' || !lastLine) {
            return { lineIndex: lines.length, pointIndex: 0 };
        }
        return selection
            ? { ...selection, pointIndex: selection.pointIndex + 1 }
            : { lineIndex: lines.length - 1, pointIndex: lastLine.length };
    }

    function drawPoint(coordinate: Coordinate): void {
        insertAt(getNextAddress(), coordinate);
        setMode('extend');
    }

    function clearLines(): void {
        changeLines([]);
        setMode('extend');
    }

    return (
        <>
            <Text c="dimmed" size="sm" role="status">
                {INSTRUCTIONS[mode]}
            </Text>
            <OfficeMap
                label="Map for drawing the line"
                fitTo={lines.flat().map(convertToCoordinate)}
                isPicking={isDrawing}
            >
                <EditableLines
                    lines={lines}
                    isClosed={isClosed}
                    selection={selection}
                    onSelect={setSelection}
                    onMove={(address, to) => changeLines(movePoint(lines, address, to), address)}
                    onInsert={insertAt}
                    onDraw={isDrawing ? drawPoint : undefined}
                />
            </OfficeMap>
            <Group gap={6}>
                <Button
                    size="sm"
                    px="sm"
                    leftSection={<Icon path={isDrawing ? mdiCheck : mdiDrawPen} size={18} />}
                    onClick={() => setMode(isDrawing ? 'off' : 'extend')}
                >
                    {isDrawing ? 'Stop drawing' : 'Draw'}
                </Button>
                <ToolButton
                    label="Undo"
                    icon={mdiUndo}
                    isDisabled={history.length === 0}
                    onClick={undoChange}
                />
                <ToolButton
                    label="Remove point"
                    icon={mdiMapMarkerRemoveOutline}
                    isDisabled={selection === null}
                    onClick={() => selection && changeLines(removePoint(lines, selection))}
                />
                <ToolButton
                    label="New section"
                    icon={mdiVectorPolylinePlus}
                    isDisabled={isEmpty}
                    onClick={() => setMode('split')}
                />
                <ToolButton
                    label="Reverse"
                    icon={mdiSwapHorizontal}
                    isDisabled={isEmpty}
                    onClick={() => changeLines(reverseLines(lines))}
                />
                <ToolButton
                    label="Clear"
                    icon={mdiEraser}
                    isDisabled={isEmpty}
                    onClick={clearLines}
                />
            </Group>
        </>
    );
}
