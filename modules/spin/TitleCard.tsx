export { TitleCard } from "@/components/ui/TitleCard";
